import { HELP_REGIONS, type HelpRegion } from '@pado/core/care/helpLines';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { ChoiceRows } from '../../components/ChoiceRows';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useT } from '../../i18n/useT';

interface RegionPickerProps {
  value: HelpRegion;
  onChange: (region: HelpRegion) => void;
}

export function RegionPicker({ value, onChange }: RegionPickerProps): ReactElement {
  const t = useT('care');
  const [isOpen, setIsOpen] = useState(false);
  const options = HELP_REGIONS.map((region) => ({ value: region, label: t(`regions.${region}`) }));

  function choose(region: HelpRegion): void {
    onChange(region);
    setIsOpen(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={MapPin}
          label={t('region')}
          value={t(`regions.${value}`)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet isOpen={isOpen} title={t('region')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ChoiceRows label={t('region')} options={options} value={value} onChange={choose} />
        </ListGroup>
      </Sheet>
    </>
  );
}
