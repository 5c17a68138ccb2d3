import { covers } from '../../theme';
import { Avatar, Photo } from '../ui';

/** A round portrait for a match, and a rounded square of the cover for a club. */
export function ChatPicture({ chat, size }) {
  if (chat.kind === 'match') return <Avatar member={chat.partner} size={size} />;
  return (
    <Photo
      photo={chat.cover}
      size="thumbnail"
      fallback={covers[chat.clubCategory]}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    />
  );
}
