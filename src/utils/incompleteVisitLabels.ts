import { MAX_DRAW_COUNT } from '@/domain/draw';

export const INCOMPLETE_VISIT_WARNING = {
  title: 'This visit may be incomplete',
  message: `DrawRate keeps only the latest ${MAX_DRAW_COUNT} draws, so this visit’s first draws may have been deleted.`,
};

export const INCOMPLETE_VOLUME_WARNING =
  'More fuel may have been dispensed: deleted draws are not counted.';
