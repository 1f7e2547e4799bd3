/** Returns a photo, video or document message as plain text. */
export function describeAttachment(t, { kind, body, details }) {
  const label = kind === 'document' ? details.fileName : t(`media.kind.${kind}`);
  return body ? t('media.withCaption', { label, caption: body }) : label;
}
