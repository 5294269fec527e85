import { PDFDocument } from 'pdf-lib';
import {
  drawBarChart,
  drawBulletList,
  drawColumns,
  drawCover,
  drawFigure,
  drawStatement,
  SlideCanvas,
} from './slideLayouts';

export const SAMPLE_DECK_TITLE = 'Ship smaller, ship sooner';

interface SampleSlide {
  draw(canvas: SlideCanvas): void;
  speakerNotes: string;
}

export const SAMPLE_SLIDES: SampleSlide[] = [
  {
    draw: (canvas) =>
      drawCover(canvas, ['Ship smaller,', 'ship sooner'], 'A year of ever smaller releases'),
    speakerNotes: 'Welcome everyone. Leave the join code up until the room has settled.',
  },
  {
    draw: (canvas) =>
      drawBulletList(canvas, 'Three habits', ['Small changes', 'Fast reviews', 'Safe rollbacks']),
    speakerNotes: 'The whole talk on one slide. Each habit makes the next one cheaper.',
  },
  {
    draw: (canvas) =>
      drawBarChart(canvas, 'Releases per week', {
        Jan: 2,
        Mar: 3,
        May: 5,
        Jul: 8,
        Sep: 12,
        Nov: 17,
      }),
    speakerNotes: 'Pause on the last bar. Ask the room before you explain the jump.',
  },
  {
    draw: (canvas) => drawFigure(canvas, '–72%', 'time to recover'),
    speakerNotes: 'A small change is easy to find and easy to undo. That is the whole effect.',
  },
  {
    draw: (canvas) =>
      drawStatement(canvas, ['A release should be', 'the dullest part', 'of the day.']),
    speakerNotes: 'Tell the story of the last big-bang release. Keep it under two minutes.',
  },
  {
    draw: (canvas) =>
      drawColumns(canvas, 'From commit to customer', [
        { figure: '2 h', label: 'Review' },
        { figure: '9 min', label: 'Tests' },
        { figure: '20 min', label: 'Rollout' },
      ]),
    speakerNotes:
      'Review is still the longest step, and the only one that a machine cannot speed up.',
  },
  {
    draw: (canvas) =>
      drawBarChart(canvas, 'Lines per change', {
        Q1: 840,
        Q2: 610,
        Q3: 390,
        Q4: 240,
        Q5: 150,
        Q6: 90,
      }),
    speakerNotes: 'The mirror image of the release chart. The quiz follows this slide.',
  },
  {
    draw: (canvas) =>
      drawBulletList(canvas, 'What went wrong', [
        'Flags outlived their features',
        'Flaky tests hid real faults',
        'Support heard the news last',
      ]),
    speakerNotes: 'Be frank here. This slide gets the most questions.',
  },
  {
    draw: (canvas) =>
      drawColumns(canvas, 'Start on Monday', [
        { figure: '1', label: 'Split one change' },
        { figure: '2', label: 'Time one review' },
        { figure: '3', label: 'Try one rollback' },
      ]),
    speakerNotes: 'Ask everyone to pick one of the three.',
  },
  {
    draw: (canvas) => drawCover(canvas, ['Thank you'], 'Ask your questions from your phone'),
    speakerNotes: 'Open the rating, then take the top questions.',
  },
];

export async function createSampleDeckPdf(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(SAMPLE_DECK_TITLE);
  for (const slide of SAMPLE_SLIDES) {
    slide.draw(new SlideCanvas(document));
  }
  return document.save();
}
