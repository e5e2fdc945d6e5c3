import { edit, list } from '../model'

export const members = {
  renameCompany: {
    apply: (model, changes, act) => edit(model, list(model, 'companies', () => true)[0], changes, act),
    choose: user => ({ name: `Power ${user.integer(1, 99)}` }),
    isContested: true,
    roles: ['tlc']
  }
}
