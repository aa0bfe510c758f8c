import type { CrisisLine } from '@sotto/shared';
import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  PressableRow,
  Callout,
  NavigationBar,
  PageTitle,
  RowGroup,
  ScrollScreen,
  Text,
  useDisclosure,
} from '@/components';
import { CountrySheet } from './CountrySheet';
import { CallButton, DirectoryButton } from './HelplineButtons';
import { useCrisisLine } from './use-crisis-line';

function CrisisLineCard({ line }: { line: CrisisLine }): ReactElement {
  const { t } = useTranslation();
  const { phoneNumber, emergencyNumber, isAlwaysOpen } = line;
  return (
    <Callout icon={HeartHandshake} tone="accent" title={t('safety.help.lineTitle')}>
      <Text variant="display" selectable>
        {phoneNumber}
      </Text>
      <Text>
        {isAlwaysOpen ? t('safety.help.alwaysOpen') : t('safety.limitedHours', { emergencyNumber })}
      </Text>
      <CallButton phoneNumber={phoneNumber} label={t('safety.callNumber', { phoneNumber })} />
    </Callout>
  );
}

function EmergencyCard({ phoneNumber }: { phoneNumber?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout icon={Siren} tone="danger" title={t('safety.help.emergencyTitle')}>
      <Text>
        {t(phoneNumber ? 'safety.help.emergencyMessage' : 'safety.help.localEmergencyMessage')}
      </Text>
      {phoneNumber && (
        <CallButton
          phoneNumber={phoneNumber}
          label={t('safety.callNumber', { phoneNumber })}
          variant="secondary"
        />
      )}
    </Callout>
  );
}

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const line = useCrisisLine();
  const countrySheet = useDisclosure();

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        overline={t('safety.help.title')}
        title={t('safety.help.heading')}
        subtitle={t('safety.help.subtitle')}
      />
      <RowGroup>
        <PressableRow
          icon={MapPin}
          label={t('safety.help.country')}
          value={t(line ? `safety.countries.${line.regionCode}` : 'safety.help.otherCountry')}
          onPress={countrySheet.open}
        />
      </RowGroup>
      {line && <CrisisLineCard line={line} />}
      <EmergencyCard phoneNumber={line?.emergencyNumber} />
      <Callout icon={Globe} title={t('safety.help.directoryTitle')}>
        <Text>{t('safety.help.directoryMessage')}</Text>
        <DirectoryButton variant={line ? 'secondary' : 'primary'} />
      </Callout>
      <Text variant="caption" color="textMuted" isCentered>
        {t('safety.disclaimer')}
      </Text>
      <CountrySheet isOpen={countrySheet.isOpen} onClose={countrySheet.close} />
    </ScrollScreen>
  );
}
