import { useTranslation } from 'react-i18next';

import { getKeywordLabel } from '../../utils/labels';
import { Chip, Inline } from '../ui';

/** Chips of `keywords` in `tone`. Those in `sharedKeywordIds` are filled and checked. */
export function KeywordChips({ keywords, sharedKeywordIds, tone }) {
  const { t } = useTranslation('recommendations');
  return (
    <Inline wrap>
      {keywords.map((keyword) => {
        const label = getKeywordLabel(keyword);
        const sharedProps = sharedKeywordIds.includes(keyword.id) && {
          tone: 'filled',
          icon: 'checkmark',
          accessible: true,
          'aria-label': t('card.sharedKeyword', { label }),
        };
        return <Chip key={keyword.id} label={label} tone={tone} {...sharedProps} />;
      })}
    </Inline>
  );
}
