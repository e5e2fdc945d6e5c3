import { run } from '../../../scripts/run.js'

/** The tests run what ships. A build whose sources have not changed is skipped. */
export default function build() {
  run('node scripts/build.js')
}
