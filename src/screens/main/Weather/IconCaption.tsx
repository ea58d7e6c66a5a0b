import {
  Icon,
  Row,
  Typography,
  type IconName,
} from '../../../components/common';

export function IconCaption({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="none">
      <Icon name={icon} size={14} color="secondary" />
      <Typography variant="caption" color="secondary">
        {` ${text}`}
      </Typography>
    </Row>
  );
}
