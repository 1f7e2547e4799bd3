import { Image } from 'expo-image';

const STICKER_SOURCES = {
  hello: require('../../../assets/stickers/hello.svg'),
  happy: require('../../../assets/stickers/happy.svg'),
  laughing: require('../../../assets/stickers/laughing.svg'),
  love: require('../../../assets/stickers/love.svg'),
  thanks: require('../../../assets/stickers/thanks.svg'),
  cool: require('../../../assets/stickers/cool.svg'),
  party: require('../../../assets/stickers/party.svg'),
  thinking: require('../../../assets/stickers/thinking.svg'),
  surprised: require('../../../assets/stickers/surprised.svg'),
  sad: require('../../../assets/stickers/sad.svg'),
  angry: require('../../../assets/stickers/angry.svg'),
  sleepy: require('../../../assets/stickers/sleepy.svg'),
};

function Artwork({ source, size }) {
  return (
    <Image
      source={source}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}

export function Sticker({ name, size }) {
  return <Artwork source={STICKER_SOURCES[name]} size={size} />;
}

export function Logo({ size }) {
  return <Artwork source={require('../../../assets/logo.svg')} size={size} />;
}
