import type { Paragraph, Run } from '../documents/documentBody';
import { paragraphText } from '../documents/plainText';

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Text is seldom narrower than this for each character, so a tab stop nearer than that has been passed. */
const NARROW_CHARACTER = 4;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ESCAPES[character] ?? character);
}

function styleAttribute(...declarations: (string | false | 0 | undefined)[]): string {
  const style = declarations.filter(Boolean).join(';');
  return style && ` style="${escapeHtml(style)}"`;
}

function runHtml(run: Run, text: string): string {
  if (run.picture) {
    const { uri, width, height } = run.picture;
    return `<img src="${escapeHtml(uri)}" style="width:${width}pt;aspect-ratio:${width}/${height}">`;
  }

  const lines = [run.underline && 'underline', run.strikethrough && 'line-through'].filter(Boolean).join(' ');
  const style = styleAttribute(
    run.bold && 'font-weight:bold',
    run.italic && 'font-style:italic',
    run.size && `font-size:${run.size}pt`,
    run.colour && `color:${run.colour}`,
    run.highlight && `background:${run.highlight}`,
    lines && `text-decoration:${lines}`,
  );
  const tag = run.script === 'sub' ? 'sub' : 'sup';
  const content = run.script ? `<${tag}>${escapeHtml(text)}</${tag}>` : escapeHtml(text);
  return style ? `<span${style}>${content}</span>` : content;
}

/** CSS has no tab stops, so all that comes before a tab goes into a box that reaches to its stop. */
function contentHtml({ runs, tabStops = [], firstLineIndent = 0 }: Paragraph): string {
  let html = '';
  let position = firstLineIndent;

  function addTab() {
    const stop = tabStops.find((candidate) => candidate > position);
    html = stop
      ? `<span class="tabbed" style="min-width:${stop - firstLineIndent}pt">${html}</span>`
      : `${html}\t`;
    position = stop ?? position;
  }

  for (const run of runs) {
    run.text.split('\t').forEach((text, index) => {
      if (index > 0) addTab();
      html += runHtml(run, text);
      position += text.length * NARROW_CHARACTER;
    });
  }
  return html;
}

export function paragraphHtml(paragraph: Paragraph): string {
  const { align, leftIndent = 0, firstLineIndent = 0, hangingIndent = 0 } = paragraph;
  const style = styleAttribute(
    align && `text-align:${align}`,
    leftIndent + hangingIndent !== 0 && `margin-left:${leftIndent + hangingIndent}pt`,
    firstLineIndent !== hangingIndent && `text-indent:${firstLineIndent - hangingIndent}pt`,
    // Only where it matters, since older WebKit does not justify text whose spaces are preserved.
    /^ | {2}|[\t\n]/.test(paragraphText(paragraph)) && 'white-space:pre-wrap',
  );
  return `<p${style}>${contentHtml(paragraph) || '<br>'}</p>`;
}
