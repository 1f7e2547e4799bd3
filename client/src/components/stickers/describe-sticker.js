export function describeSticker(t, name) {
  return t('stickers.label', { name: t(`stickers.names.${name}`) });
}
