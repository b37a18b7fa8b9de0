import type { ReactElement } from 'react';
import { Row } from '../../ui/flex';
import { SkeletonBlock, SkeletonRows } from '../../ui/skeleton';

export function StatusSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={160} />
      <Row gap="md">
        <SkeletonBlock flex={1} height={98} />
        <SkeletonBlock flex={1} height={98} />
      </Row>
      <SkeletonBlock height={118} />
      <SkeletonRows rowCount={2} />
    </>
  );
}
