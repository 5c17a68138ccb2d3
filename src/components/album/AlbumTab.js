import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlbumPhotos } from '../../api/albumPhotos';
import { getItems } from '../../api/paging';
import { limits } from '../../utils/limits';
import { Button, EmptyState, Footer, QueryList, showToast, usePhotoPicker } from '../ui';
import { AlbumRow } from './AlbumRow';
import { buildAlbumRows } from './albumRows';
import { AlbumSkeleton } from './AlbumSkeleton';
import { albumQueue, useHasAlbumUploads } from './albumUploads';
import { AlbumViewer } from './AlbumViewer';
import { UploadPanel } from './UploadPanel';

const { maxUploadCount } = limits.album;

const getRowType = (row) => row.type;

export function AlbumTab({ club }) {
  const { t } = useTranslation('album');
  const query = useAlbumPhotos(club.id);
  const rows = useMemo(() => buildAlbumRows(getItems(query.data)), [query.data]);
  const hasUploads = useHasAlbumUploads(club.id);
  const listRef = useRef(null);
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const renderRow = useCallback(({ item }) => <AlbumRow row={item} onOpen={setOpenPhotoId} />, []);
  const pickerProps = usePhotoPicker({ limit: maxUploadCount, onPicked: addPhotos });

  function addPhotos(photos) {
    albumQueue.addUploads(photos.map(({ uri }) => ({ uri, clubId: club.id })));
    listRef.current?.scrollToOffset({ offset: 0 });
    // The picker ignores photos past the limit without a message.
    if (photos.length === maxUploadCount) {
      showToast(t('upload.limit', { maxUploadCount }), { tone: 'info' });
    }
  }

  return (
    <>
      <QueryList
        ref={listRef}
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        ItemSeparatorComponent={null}
        header={hasUploads && <UploadPanel clubId={club.id} />}
        skeleton={<AlbumSkeleton />}
        empty={
          <EmptyState illustration="cosmos" title={t('empty.title')} message={t('empty.message')} />
        }
      />
      {!query.isLoadingError && (
        <Footer>
          <Button label={t('addPhotos')} icon="images" requiresConnection {...pickerProps} />
        </Footer>
      )}
      {openPhotoId && (
        <AlbumViewer
          query={query}
          initialPhotoId={openPhotoId}
          isHost={club.role === 'host'}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </>
  );
}
