import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSaveClub } from '../../../api/clubs';
import { useMe } from '../../../api/me';
import { uploadPhoto } from '../../../api/media';
import { createId } from '../../../utils/ids';
import { parseWholeNumber } from '../../../utils/numbers';

const DEFAULT_MEMBER_LIMIT = 30;

/** Returns the `form` of `club`, or of a new club in `category`, and the mutation that saves it. */
export function useClubForm({ club, category }) {
  const me = useMe();
  const [id] = useState(() => club?.id ?? createId());
  const saveClub = useSaveClub({ isNew: !club });
  // A retry after a failed save does not upload the cover again.
  const coverIdsByUri = useRef({});
  const { neighborhoodCode, neighborhoodName } = club ?? me;
  const form = useForm({
    defaultValues: {
      name: club?.name ?? '',
      category: club?.category ?? category ?? null,
      cover: club?.cover ?? null,
      neighborhood: { code: neighborhoodCode, name: neighborhoodName },
      description: club?.description ?? '',
      memberLimit: String(club?.memberLimit ?? DEFAULT_MEMBER_LIMIT),
    },
  });

  async function getCoverId(cover) {
    if (!cover?.uri) return cover?.id ?? null;
    const coverIds = coverIdsByUri.current;
    if (!coverIds[cover.uri]) coverIds[cover.uri] = (await uploadPhoto({ uri: cover.uri })).id;
    return coverIds[cover.uri];
  }

  const save = useMutation({
    mutationFn: async ({ cover, neighborhood, memberLimit, ...fields }) =>
      saveClub.mutateAsync({
        ...fields,
        id,
        coverId: await getCoverId(cover),
        neighborhoodCode: neighborhood.code,
        memberLimit: parseWholeNumber(memberLimit),
      }),
    meta: { hasOwnErrorUi: true },
  });

  return { form, save };
}
