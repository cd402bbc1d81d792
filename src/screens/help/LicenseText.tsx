import { FlatList, type ListRenderItemInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { LIST_PROPS } from '@/components/listProps';

import { getNoticeParagraphs, type LicenseNotice, type Paragraph } from './licenses';

const TEXT_PROPS = {
  attribution: { variant: 'captionStrong' },
  heading: { role: 'heading', variant: 'overline', color: 'accent', className: 'pt-1' },
  terms: { variant: 'caption', color: 'muted' },
} as const;

function renderParagraph({ item: { kind, text } }: ListRenderItemInfo<Paragraph>) {
  return <AppText {...TEXT_PROPS[kind]}>{text}</AppText>;
}

type Props = { notice: LicenseNotice };

export function LicenseText({ notice }: Props) {
  return (
    <FlatList
      {...LIST_PROPS}
      data={getNoticeParagraphs(notice)}
      contentContainerClassName="gap-3 px-4 py-3"
      renderItem={renderParagraph}
    />
  );
}
