import { Button, ButtonRow } from '../ui';
import { usePhotoExport } from './hooks/usePhotoExport';

/** Save and Share for the server `photo`, on the viewer's bar. */
export function PhotoExportButtons({ photo }) {
  const listExportActions = usePhotoExport();
  return (
    <ButtonRow>
      {listExportActions(photo).map((action) => (
        <Button key={action.icon} variant="neutral" size="medium" requiresConnection {...action} />
      ))}
    </ButtonRow>
  );
}
