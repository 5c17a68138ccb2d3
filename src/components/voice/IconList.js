import { Card, Text } from '../ui';
import { IconLine } from './IconLine';

/** A card of short `items`, each `{icon, text}`. */
export function IconList({ items }) {
  return (
    <Card>
      {items.map(({ icon, text }) => (
        <IconLine key={icon} icon={icon} size={40}>
          <Text>{text}</Text>
        </IconLine>
      ))}
    </Card>
  );
}
