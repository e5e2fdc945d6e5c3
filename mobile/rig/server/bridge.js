const { fork } = require('node:child_process')
const path = require('node:path')
const { isMainThread, MessageChannel, receiveMessageOnPort, Worker, workerData } = require('node:worker_threads')

// Calls the server's process and blocks for the answer, so that tests seed and read records without `await`. Each Jest
// worker starts one, which ends with it. A thread relays the messages while the caller sleeps.

const ROOT = path.join(__dirname, '../../..')
const PATIENCE_MS = 110_000

function relay({ answered, port }) {
  const options = { cwd: ROOT, execArgv: ['--import', 'tsx'], serialization: 'advanced' }
  const server = fork(path.join(ROOT, 'server/testing/servePhoneRig.js'), {
    ...options,
    stdio: ['ignore', 'ignore', 2, 'ipc']
  })

  function answer(message) {
    port.postMessage(message)
    Atomics.store(answered, 0, 1)
    Atomics.notify(answered, 0)
  }

  server.on('message', answer)
  server.on('exit', status => answer({ error: { message: `The server ended with status ${status}.` } }))
  port.on('message', message => server.send(message, error => error && answer({ error: { message: error.message } })))
}

function connect() {
  const { port1, port2 } = new MessageChannel()
  const answered = new Int32Array(new SharedArrayBuffer(4))
  new Worker(__filename, { transferList: [port2], workerData: { answered, port: port2 } }).unref()

  return message => {
    Atomics.store(answered, 0, 0)
    port1.postMessage(message)
    // A loop, since the last call's notice may come late.
    while (Atomics.load(answered, 0) === 0) {
      if (Atomics.wait(answered, 0, 0, PATIENCE_MS) === 'timed-out') throw new Error('The server did not answer.')
    }

    return receiveMessageOnPort(port1).message
  }
}

if (isMainThread) module.exports = connect()
else relay(workerData)
