import { Card } from '../../components/Card';
import { SettingLabel } from '../../components/SettingLabel';

export function PrivacyCard() {
  return (
    <Card title="Privacy">
      <SettingLabel
        label="Your data stays on this phone"
        description="History, settings and your key are stored only here, and are left out of backups."
      />
      <SettingLabel
        label="A check is a visit"
        description="Each site on the way sees the link and your IP address, but none of your browser's cookies."
      />
      <SettingLabel
        label="VirusTotal, only when you ask"
        description="It gets your key and the address that you check. Its other users can see that address."
      />
    </Card>
  );
}
