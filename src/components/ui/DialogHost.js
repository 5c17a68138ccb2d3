import { useEffect, useId, useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { finishDialog, useDialogs } from './dialogs';
import { Icon } from './Icon';
import { Row, RowGroup } from './Row';

function RequestedDialog({ request }) {
  const [answer, setAnswer] = useState(null);
  const close = (value) => setAnswer((current) => current ?? { value });
  return (
    <Dialog
      isVisible={!answer}
      title={request.title}
      message={request.message}
      onClose={() => close()}
      onClosed={() => finishDialog(request, answer?.value)}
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

export function DialogHost() {
  const hostId = useId();
  const request = useDialogs(({ requests, hostIds }) =>
    hostIds.at(-1) === hostId ? requests[0] : undefined,
  );

  useEffect(() => {
    useDialogs.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useDialogs.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return request ? <RequestedDialog key={request.id} request={request} /> : null;
}
