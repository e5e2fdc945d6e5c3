const { Script } = require('node:vm')

const { default: Runtime } = require('jest-runtime')

// Jest gives a worker 500 ms to end, and on a busy machine Node can take longer to free a gigabyte. This skips that
// step. A handle left open still keeps the worker alive, and is still reported.
if (process.send) process.once('beforeExit', () => process.exit())

/** By platform and path. They outlast a test file, and V8 keeps what it has compiled with them. */
const scripts = new Map()
const cachedResolvers = new WeakSet()

/** Jest remembers where a module is, except one that `moduleNameMapper` names, which it seeks at every import. */
function rememberMappedNames(resolver) {
  if (cachedResolvers.has(resolver)) return
  cachedResolvers.add(resolver)
  const resolve = resolver.resolveStubModuleName.bind(resolver)
  const paths = new Map()
  resolver.resolveStubModuleName = (from, name) => {
    const key = `${from} ${name}`
    if (!paths.has(key)) paths.set(key, resolve(from, name))

    return paths.get(key)
  }
}

/**
 * Jest can only forget every module at once, and loading React Native again takes seconds. This runtime forgets the
 * chosen ones, and keeps their compiled code, so that a launch of the app costs a fraction of that.
 */
module.exports = class RigRuntime extends Runtime {
  #code = new Map()

  constructor(config, environment, ...rest) {
    super(config, environment, ...rest)
    rememberMappedNames(this._resolver)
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
    const key = `${this._config.id} ${path}`
    if (scripts.get(key)?.code !== code) {
      // Jest's own script refers to its runtime, and would keep every test file's world in memory.
      const options = { columnOffset: this._fileTransforms.get(path)?.wrapperLength, filename: path }
      scripts.set(key, { code, script: new Script(this.wrapCodeInModuleWrapper(code), options) })
    }

    return scripts.get(key).script
  }
}
