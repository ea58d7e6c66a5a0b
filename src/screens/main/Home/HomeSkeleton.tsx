import { Row, SkeletonBlock, Stack } from '../../../components/common';

export function HomeSkeleton() {
  return (
    <Stack>
      <SkeletonBlock height={64} />
      <SkeletonBlock height={220} radius="hero" />
      <SkeletonBlock height={24} width={120} radius="full" />
      <Row>
        <SkeletonBlock grow height={168} />
        <SkeletonBlock grow height={168} />
      </Row>
    </Stack>
  );
}
