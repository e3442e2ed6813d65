import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { settle } from '../../../../test/support/screens';
import { EMPTY_LINE, paragraph } from '../../../documents/layout/paragraphs';
import { i18n } from '../../../i18n';
import { Paper } from './Paper';

const line = (text) => paragraph('left', { text });
const tableOf = (...blocks) => ({ type: 'table', bordered: true, columnWidths: [1], rows: [[{ blocks }]] });

async function show(blocks) {
  render(
    <I18nextProvider i18n={i18n}>
      <Paper body={{ blocks }} />
    </I18nextProvider>,
  );
  await settle();
}

test('a run is drawn in its own face of Tinos', async () => {
  await show([paragraph('left', { text: 'Düz ' }, { text: 'vurgulu', bold: true, italic: true })]);

  expect(screen.getByText('vurgulu')).toHaveStyle({ fontFamily: 'Tinos_700Bold_Italic' });
});

test('words that the other side struck out do not read as standing', async () => {
  await show([
    paragraph('left', { text: 'Faiz ' }, { text: 'işlemez', underline: true, strikethrough: true }),
  ]);

  expect(screen.getByText('işlemez')).toHaveStyle({ textDecorationLine: 'underline line-through' });
});

test('a table inside a table shows its text', async () => {
  await show([tableOf(tableOf(line('İçteki hücre')))]);

  expect(screen.getByText('İçteki hücre')).toBeOnTheScreen();
});

test('a table that is wider than the paper says that there is more', async () => {
  const row = Array(8).fill({ blocks: [line('1.250.000,00 TL')] });
  await show([{ type: 'table', bordered: true, columnWidths: row.map(() => 1), rows: [row] }]);

  expect(screen.getByText(/tabloyu kaydırın/)).toBeOnTheScreen();
});

test('a picture keeps its proportions', async () => {
  const picture = { uri: 'data:image/png;base64,', width: 450, height: 150 };
  await show([paragraph('center', { text: '', picture })]);

  const { width, height } = screen.getByLabelText('Belgedeki resim').props.style;

  expect(width / height).toBeCloseTo(3);
});

test('a page break is marked', async () => {
  await show([line('Bir'), { type: 'pageBreak' }, line('İki')]);

  expect(screen.getByText('Sayfa sonu')).toBeOnTheScreen();
});

test('a blank document says that it is blank', async () => {
  await show([EMPTY_LINE]);

  expect(screen.getByText('Bu sürümde metin yok.')).toBeOnTheScreen();
});

test('of 300 pages, only about a screenful is drawn', async () => {
  await show(Array(300 * 40).fill(line('Madde')));

  expect(screen.getAllByText('Madde').length).toBeLessThan(40);
});
