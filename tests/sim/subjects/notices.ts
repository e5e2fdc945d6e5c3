/** The model holds no notices. `../promises.ts` says which must exist, and this only notes which were read. */
export const notices = {
  dismissNotices: {
    apply(model, { noticeIds }) {
      for (const id of noticeIds) model.dismissed.add(id)
    },
    choose: user => ({ noticeIds: [user.one('notices', each => each.userId === user.id && !each.seenAt).id] }),
    isQuiet: true,
    roles: ['contractor', 'inspector', 'lineman', 'tlc']
  }
}
