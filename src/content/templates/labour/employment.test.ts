import { readableText } from '../../../../dev/samples/readableText';
import { draftOf } from '../../../../test/support/checkedDrafts';
import { agreementBody } from '../../../documents/agreement/agreementBody';
import { renderAgreement } from '../../../documents/agreement/renderAgreement';

const EMPLOYEE = ['hasan', 'applicant', 'işçi'];
const HEIR = ['zeynep', 'applicant', 'mirasçı'];
const EMPLOYER = ['ornek', 'respondent', 'asıl işveren'];
const SUBCONTRACTOR = ['taslak', 'respondent', 'alt işveren'];

function textBetween(...parties) {
  const draft = draftOf('labour', ['annualLeave'], { deceasedName: 'Rıza Numune' }, { parties });
  return readableText(agreementBody(renderAgreement(draft)));
}

test('two employers are each liable for the whole', () => {
  expect(textBetween(EMPLOYEE, EMPLOYER, SUBCONTRACTOR)).toContain('müteselsilen sorumludur');
});

test('nothing is said of joint liability to one employer', () => {
  expect(textBetween(EMPLOYEE, EMPLOYER)).not.toContain('müteselsil');
});

test('a file with an heir names the dead employee as the one who worked', () => {
  expect(textBetween(HEIR, EMPLOYER)).toContain('tarihinde ölen işçi Rıza Numune ile işveren');
});

test('a dead employee’s claim is paid to the heir', () => {
  expect(textBetween(HEIR, EMPLOYER)).toContain('mirasçıya (Zeynep Numune)');
});
