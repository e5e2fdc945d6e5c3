// expo-file-system: FileSystemPath, FileSystemFile and FileSystemDirectory, each in Swift and Kotlin.

import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'

import { contentFiles, isInContainer, pathOf, uriOf, writeFile } from '../disk'
import { folders, isIos, phone } from '../phone'
import { native } from '../process'
import { transfers } from './transfers'

class FileSystemPath {
  constructor(uri) {
    this.address = uri
  }
  get path() {
    return pathOf(this.address)
  }
  /** Undefined for what is missing, or outside the app's own folder. */
  get stats() {
    const isOwn = this.address.startsWith('file:///') && isInContainer(this.path)

    return isOwn ? statSync(this.path, { throwIfNoEntry: false }) : undefined
  }
  /** Throws outside the app's own folder. */
  get ownPath() {
    if (!isInContainer(this.path)) throw new Error(`Missing permission for ${this.address}`)

    return this.path
  }
  validatePath() {
    if (isIos && !this.address.startsWith('file:')) throw new Error(`Not a file address: ${this.address}`)
  }
  delete() {
    if (!phone.process) return
    // A document provider would instead delete the user's file.
    if (contentFiles.has(this.address)) throw new Error('Cannot delete from generic content provider')
    if (!existsSync(this.ownPath)) throw new Error('Unable to delete file or directory: path does not exist')
    rmSync(this.path, { recursive: true })
  }
  destinationIn(to, { overwrite = false } = {}) {
    const isInto = to instanceof FileSystemDirectory && (this instanceof FileSystemFile || to.exists)
    const path = isInto ? join(to.ownPath, basename(this.path)) : to.ownPath
    if (!existsSync(this.ownPath)) throw new Error(`No such file: ${this.address}`)
    if (!existsSync(dirname(path))) throw new Error('Destination does not exist')
    if (existsSync(path) && !overwrite) throw new Error('Destination already exists')
    rmSync(path, { force: true, recursive: true })

    return path
  }
  copySync(to, options) {
    if (!phone.process) return
    if (phone.isDiskFull) throw new Error('No space left on device.')
    cpSync(this.path, this.destinationIn(to, options), { recursive: true })
  }
  moveSync(to, options) {
    if (!phone.process) return
    const path = this.destinationIn(to, options)
    renameSync(this.path, path)
    this.address = uriOf(path)
  }
  copy(to, options) {
    return native(() => this.copySync(to, options))()
  }
  move(to, options) {
    return native(() => this.moveSync(to, options))()
  }
  rename(name) {
    this.moveSync(new FileSystemFile(uriOf(join(dirname(this.path), name))))
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return this.address.replace(/\/$/, '')
  }
  get exists() {
    return this.stats?.isFile() ?? contentFiles.has(this.address)
  }
  get size() {
    return this.stats?.size ?? null
  }
  get modificationTime() {
    return this.stats ? Math.round(this.stats.mtimeMs) : null
  }
  get lastModified() {
    return this.modificationTime
  }
  get creationTime() {
    return this.modificationTime
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (!phone.process) return
    if (this.exists && !overwrite) throw new Error('Unable to create file: it already exists')
    if (intermediates) mkdirSync(dirname(this.ownPath), { recursive: true })
    // Swift ignores the result of creating a file in a folder that is not there.
    if (!isIos || existsSync(dirname(this.ownPath))) writeFile(this.ownPath, '')
  }
  write(content, options) {
    if (phone.process) writeFile(this.ownPath, content, options)
  }
  bytesSync() {
    return new Uint8Array(readFileSync(this.ownPath))
  }
  textSync() {
    return readFileSync(this.ownPath, 'utf8')
  }
  base64() {
    return native(() => Buffer.from(this.bytesSync()).toString('base64'))()
  }

  bytes() {
    return native(() => this.bytesSync())()
  }
  text() {
    return native(() => this.textSync())()
  }
  open() {
    const bytes = this.bytesSync()

    return {
      close: () => undefined,
      offset: 0,
      readBytes(length) {
        const read = bytes.slice(this.offset, this.offset + length)
        this.offset += read.length

        return read
      },
      size: bytes.length
    }
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return this.address.replace(/\/?$/, '/')
  }
  get exists() {
    return this.stats?.isDirectory() ?? false
  }
  create({ idempotent = false, intermediates = false, overwrite = false } = {}) {
    if (!phone.process || (this.exists && idempotent)) return
    if (this.exists && !overwrite) throw new Error('Unable to create directory: it already exists')
    if (this.exists) this.delete()
    mkdirSync(this.ownPath, { recursive: intermediates })
  }
  listAsRecords() {
    return readdirSync(this.ownPath, { withFileTypes: true }).map(entry => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(this.path, entry.name))
    }))
  }
}

export const FileSystem = {
  FileSystemDirectory,
  FileSystemFile,
  get availableDiskSpace() {
    return phone.isDiskFull ? 0 : phone.freeBytes
  },
  get cacheDirectory() {
    return `${uriOf(folders().cache)}/`
  },
  get documentDirectory() {
    return `${uriOf(folders().documents)}/`
  }
}
// Not spread into the object above, which Babel would copy with its getters already read.
Object.assign(FileSystem, transfers)
