import {
  BottomSheet,
  IconTile,
  Row,
  Stack,
  Typography,
  type IconName,
} from '../../../components/common';

const SERIAL_LOCATIONS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'smoke-detector-variant',
    title: 'AirGradient monitors',
    text: 'Its Wi-Fi MAC address, which your router lists. An AirGradient ONE also shows these 12 characters while it warms up.',
  },
  {
    icon: 'zigbee',
    title: 'IKEA STARKVIND, VINDSTYRKA and other Zigbee sensors',
    text: 'The IEEE address on the device’s page in Zigbee2MQTT, such as 0x00158d0001a2b3c4.',
  },
  {
    icon: 'air-purifier',
    title: 'Devices made for Airnook',
    text: 'The MQTT user name in the device’s settings.',
  },
];

export function SerialHelpSheet(sheetProps: {
  visible: boolean;
  onClose: () => void;
}) {
  return (
    <BottomSheet {...sheetProps} title="Find the serial number">
      <Stack gap="lg">
        {SERIAL_LOCATIONS.map(({ icon, title, text }) => (
          <Row key={title} accessible align="flex-start">
            <IconTile icon={icon} />
            <Stack grow gap="none">
              <Typography variant="strong">{title}</Typography>
              <Typography color="secondary">{text}</Typography>
            </Stack>
          </Row>
        ))}
        <Typography variant="caption" color="secondary">
          Connect the device to your server first. Capitals, colons and hyphens
          don’t matter.
        </Typography>
      </Stack>
    </BottomSheet>
  );
}
