import type { PollResults } from '@cuelight/domain/pollRuns';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TagCloud, type Tag } from 'react-tagcloud';

import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';

// The library documents this prop, but its type declarations lack it.
declare module 'react-tagcloud' {
  interface TagCloudProps {
    containerComponent?: ComponentType<{ children: ReactNode }>;
  }
}

const MAX_WORD_COUNT = 30;
const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 34;
const MIDDLE_FONT_SIZE = (MIN_FONT_SIZE + MAX_FONT_SIZE) / 2;

type Terms = PollResults['terms'];

/** Words keep their order as counts change. New ones go to alternate ends, so the first is central. */
function orderWords(terms: Terms, previousWords: readonly string[]): string[] {
  const topWords = terms.slice(0, MAX_WORD_COUNT).map((term) => term.text);
  const words = previousWords.filter((word) => topWords.includes(word));
  for (const word of topWords.filter((topWord) => !previousWords.includes(topWord))) {
    words.splice(words.length % 2 === 0 ? 0 : words.length, 0, word);
  }
  return words;
}

function CloudContainer({ children }: { children: ReactNode }) {
  return (
    <View role="list" style={styles.cloud}>
      {children}
    </View>
  );
}

function CloudWord({ tag, fontSize }: { tag: Tag; fontSize: number }) {
  const { t } = useTranslation('remote');
  const smallWordColor = fontSize > MIN_FONT_SIZE + 2 ? 'text' : 'mutedText';
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('results.word', { word: tag.value, count: tag.count })}
      style={styles.word}
    >
      <AppText
        variant="title"
        color={fontSize >= MIDDLE_FONT_SIZE ? 'accent' : smallWordColor}
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {tag.value}
      </AppText>
    </View>
  );
}

/** Sets words in centred lines, which needs no canvas and suits any script and font scale. */
export function WordCloud({ terms }: { terms: Terms }) {
  const [layout, setLayout] = useState(() => ({ terms, words: orderWords(terms, []) }));
  if (layout.terms !== terms) {
    setLayout({ terms, words: orderWords(terms, layout.words) });
  }
  const countsByWord = new Map(terms.map((term) => [term.text, term.count]));

  return (
    <TagCloud
      tags={layout.words.map((word) => ({ value: word, count: countsByWord.get(word) ?? 0 }))}
      minSize={MIN_FONT_SIZE}
      maxSize={MAX_FONT_SIZE}
      shuffle={false}
      disableRandomColor
      containerComponent={CloudContainer}
      renderer={(tag, fontSize) => <CloudWord key={tag.value} tag={tag} fontSize={fontSize} />}
    />
  );
}

const styles = StyleSheet.create({
  cloud: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
    paddingVertical: space.xs,
  },
  word: { maxWidth: '100%' },
});
