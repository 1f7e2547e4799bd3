function formatNames(t, { names, userCount }) {
  const shownNames = names
    .map((name) => name || t('groups.unknownMember'))
    .reduce((list, name) => (list ? t('groups.nameList', { names: list, name }) : name), '');
  const count = userCount - names.length;
  return count > 0 ? t('groups.namesAndMore', { names: shownNames, count }) : shownNames;
}

/** Returns the text of a group's system message. `details.actor` selects its variant. */
export function describeNotice(t, details) {
  const { type, actor, actorName, title, userCount } = details;
  return t(`groups.notice.${type}`, {
    context: actor,
    count: userCount,
    actor: actorName || t('groups.unknownMember'),
    names: formatNames(t, details),
    title,
  });
}
