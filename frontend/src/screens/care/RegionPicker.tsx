import { HELP_REGIONS, type HelpRegion } from '@pado/core/care/helpLines';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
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
          {HELP_REGIONS.map((region) => (
            <ListRow
              key={region}
              role="radio"
              aria-checked={region === value}
              label={t(`regions.${region}`)}
              trailing={region === value && <Icon of={Check} tone="primary" />}
              onPress={() => choose(region)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
