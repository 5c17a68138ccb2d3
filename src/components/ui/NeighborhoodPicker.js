import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlaceName } from '../../utils/labels';
import { SelectField } from './Field';
import { NeighborhoodBrowser } from './NeighborhoodBrowser';

/**
 * A field whose `value` is `{code, name}` or null. `onChange` also receives the rounded device
 * `position` (`{lat, lng}`) when the neighborhood was found by location.
 */
export function NeighborhoodPicker({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectNeighborhood(neighborhood) {
    setIsOpen(false);
    onChange(neighborhood);
  }

  return (
    <>
      <SelectField
        label={t('neighborhood.label')}
        placeholder={t('neighborhood.choose')}
        icon="location-outline"
        value={value && formatPlaceName(value.name)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <NeighborhoodBrowser onSelect={selectNeighborhood} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
