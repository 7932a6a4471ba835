import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {HttpResponse} from 'msw';
import {mockRoute} from '../../../../test/api';
import {renderScreen} from '../../../../test/render';
import {ReportSheet} from './ReportSheet';

const renderSheet = (props = {}) => {
  const onClose = jest.fn();
  renderScreen(() => (
    <ReportSheet
      isOpen
      onClose={onClose}
      targetType="post"
      targetId="post-1"
      {...props}
    />
  ));
  return onClose;
};

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

const sendSpamReport = async () => {
  await userEvent.press(screen.getByRole('radio', {name: 'Spam or scam'}));
  await pressButton('Send report');
};

test('a report carries the reason and the note', async () => {
  const requests = mockRoute('post', '/reports', {id: 'report-1'});
  renderSheet();

  await userEvent.type(screen.getByLabelText('Details (optional)'), 'Ad');
  await sendSpamReport();

  await screen.findByText('Thanks for telling us');
  expect(requests.map(request => request.body)).toEqual([
    {targetType: 'post', targetId: 'post-1', reason: 'spam', note: 'Ad'},
  ]);
});

test('a report without a reason is not sent', async () => {
  renderSheet();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a refused report keeps its note', async () => {
  mockRoute('post', '/reports', {code: 'rate_limited'}, {status: 429});
  renderSheet();

  await userEvent.type(screen.getByLabelText('Details (optional)'), 'Ad');
  await sendSpamReport();

  await screen.findByText(/Try again in/);
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Ad');
});

test('a repeated report says that it was already received', async () => {
  mockRoute('post', '/reports', {code: 'already_reported'}, {status: 409});
  renderSheet();

  await sendSpamReport();

  expect(
    await screen.findByText("You've already reported this"),
  ).toBeOnTheScreen();
});

test('the receipt offers to block the author', async () => {
  mockRoute('post', '/reports', {id: 'report-1'});
  const blocks = mockRoute('put', '/users/amara/block');
  renderSheet({userId: 'amara'});

  await sendSpamReport();
  await pressButton('Block this member');

  await screen.findByText('Member blocked');
  expect(blocks).toHaveLength(1);
});

test('closing with a typed note asks first', async () => {
  const onClose = renderSheet();

  await userEvent.type(screen.getByLabelText('Details (optional)'), 'Ad');
  await pressButton('Close');

  await screen.findByText('Discard your changes?');
  expect(onClose).not.toHaveBeenCalled();
});

test('a retry after a failed evidence upload files no second report', async () => {
  const reports = mockRoute('post', '/reports', {id: 'report-1'});
  const uploads = mockRoute('put', '/reports/report-1/evidence', () =>
    HttpResponse.json({code: 'rate_limited'}, {status: 429}),
  );
  renderSheet({targetType: 'message', evidence: new Blob(['photo'])});
  await sendSpamReport();
  await screen.findByText(/Try again in/);

  await pressButton('Send report');

  await waitFor(() => expect(uploads).toHaveLength(2));
  expect(reports).toHaveLength(1);
});
