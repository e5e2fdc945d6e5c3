const { default: Runtime } = require('jest-runtime')

/**
 * Jest can only forget every module at once, and loading React Native again takes seconds. This runtime forgets the
 * chosen ones, and keeps their compiled code, so that a launch of the app costs a fraction of that.
 */
module.exports = class RigRuntime extends Runtime {
  #code = new Map()
  #scripts = new Map()

  constructor(config, environment, ...rest) {
    super(config, environment, ...rest)
    environment.global.outsideJest = {
      forgetModules: pattern => {
        for (const path of this._moduleRegistry.keys()) if (pattern.test(path)) this._moduleRegistry.delete(path)
      },
      /** Node's own, whose modules last from one test file to the next. */
      require
    }
  }

  transformFile(path, options) {
    if (options?.isInternalModule) return super.transformFile(path, options)
    if (!this.#code.has(path)) this.#code.set(path, super.transformFile(path, options))

    return this.#code.get(path)
  }

  createScriptFromCode(code, path) {
    if (!this.#scripts.has(code)) this.#scripts.set(code, new Map())
    const byPath = this.#scripts.get(code)
    if (!byPath.has(path)) byPath.set(path, super.createScriptFromCode(code, path))

    return byPath.get(path)
  }
}
