import type { DrawTags } from './draw';
import type { Grade } from './grade';
import type { Mode } from './measurement';
import type { OffsetGal } from './volume';

export type Settings = {
  offsetGal: OffsetGal;
  mode: Mode;
  lastSiteId: string | null;
  lastPump: string;
  lastGrade: Grade;
  lastGradeOther: string | null;
  helpSeen: boolean;
  limitNoticeSeen: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  offsetGal: 0,
  mode: 'manual',
  lastSiteId: null,
  lastPump: '1',
  lastGrade: 'Regular',
  lastGradeOther: null,
  helpSeen: false,
  limitNoticeSeen: false,
};

export function getSelectedTags(settings: Settings): DrawTags {
  return {
    siteId: settings.lastSiteId,
    pumpNumber: settings.lastPump,
    grade: settings.lastGrade,
    gradeOther: settings.lastGradeOther,
  };
}

export function convertTagsToSettings(tags: DrawTags): Partial<Settings> {
  return {
    lastSiteId: tags.siteId,
    lastPump: tags.pumpNumber,
    lastGrade: tags.grade,
    lastGradeOther: tags.gradeOther,
  };
}
