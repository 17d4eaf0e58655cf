import type { PlanContent } from '../schemas/plans';

export function collectPhotoKeys(content: Pick<PlanContent, 'checkpoints'> | undefined): string[] {
  const photoKeys: string[] = [];
  for (const checkpoint of content?.checkpoints ?? []) photoKeys.push(...checkpoint.photoKeys);
  return photoKeys;
}
