import { View } from 'react-native';
import { DEVICE_PROFILES, type DeviceProfile } from '../api/analysis/deviceProfiles';
import { DEVICE_PROFILE_LABELS } from '../api/messages/traceLabels';
import { ChoiceChips } from './ChoiceChips';
import { SecondaryText } from './SecondaryText';

type Props = { selectedProfile: DeviceProfile; onSelect(profile: DeviceProfile): void };

const CHOICES = DEVICE_PROFILES.map((value) => ({ value, label: DEVICE_PROFILE_LABELS[value] }));

export function DeviceProfileChips({ selectedProfile, onSelect }: Props) {
  return (
    <View>
      <SecondaryText variant="labelMedium">Trace as</SecondaryText>
      <ChoiceChips
        label="Trace as"
        choices={CHOICES}
        selectedValue={selectedProfile}
        onSelect={onSelect}
      />
    </View>
  );
}
