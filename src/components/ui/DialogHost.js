import { Button } from './Button';
import { Dialog } from './Dialog';
import { finishDialog, useDialogs } from './dialogs';
import { Icon } from './Icon';
import { Row, RowGroup } from './Row';

/** Shows the first dialog of the queue. The app mounts one host. */
export function DialogHost() {
  const request = useDialogs(({ requests }) => requests[0]);
  if (!request) return null;
  const close = (value) => finishDialog(request, value);
  return (
    <Dialog
      key={request.id}
      title={request.title}
      message={request.message}
      onClose={() => close()}
      footer={request.buttons.map(({ label, variant, value }) => (
        <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
      ))}
    >
      {request.actions && (
        <RowGroup isFlat>
          {request.actions.map((action) => (
            <Row
              key={action.label}
              label={action.label}
              icon={action.icon}
              isDestructive={action.isDestructive}
              requiresConnection={action.requiresConnection}
              aria-selected={action.isSelected}
              accessory={action.isSelected ? <Icon name="checkmark" color="primaryText" /> : null}
              onPress={() => close(action)}
            />
          ))}
        </RowGroup>
      )}
    </Dialog>
  );
}
