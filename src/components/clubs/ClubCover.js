import { covers } from '../../theme';
import { Photo } from '../ui';

/** The club's cover photo, or the default cover of its category. Other props go to `Photo`. */
export function ClubCover({ club, ...props }) {
  return <Photo photo={club.cover} fallback={covers[club.category]} {...props} />;
}
