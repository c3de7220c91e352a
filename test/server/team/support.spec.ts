import { randomUUID } from 'node:crypto';
import { expect, test } from '../../support/server';

test.describe('with a desk', () => {
  test.use({ settings: { SUPPORT_EMAIL: 'desk@example.test' } });

  test('a message reaches the desk once, and replies by API and command reach only its writer', async ({
    roadstead,
  }) => {
    const ada = await roadstead.admin();
    const ben = await roadstead.colleague(ada);
    const [adaHears, benHears] = [await roadstead.listen(ada), await roadstead.listen(ben)];
    const message = { id: randomUUID(), text: 'Where is my ship?' };
    expect(await ben.post('/support/messages', message)).toEqual(
      await ben.post('/support/messages', message),
    );

    const [thread] = (await roadstead.operator.get('/operator/support/threads')).items;
    expect(thread).toMatchObject({ userName: 'Ben Member', awaitingReply: true });
    const id = thread.externalThreadId;
    await roadstead.operator.post(`/operator/support/threads/${id}/messages`, { text: 'Looking' });
    expect((await roadstead.command('support', id, 'Off Dover', 'Mira')).output).toContain(
      message.text,
    );

    await expect.poll(() => benHears.named('support:message')).toHaveLength(4);
    const { items } = await ben.get('/support/messages');
    expect(items.map(item => [item.agentName, item.text])).toEqual([
      ['Mira', 'Off Dover'],
      ['Support desk', 'Looking'],
      [null, message.text],
    ]);
    expect(roadstead.mail.mailsTo('desk@example.test')).toEqual([
      expect.objectContaining({ text: expect.stringContaining(message.text) }),
    ]);
    expect((await ada.get('/support/messages')).items).toEqual([]);
    expect(adaHears.named('support:message')).toEqual([]);
  });
});

test.describe('with no desk', () => {
  test.use({ settings: { OPERATOR_TOKEN: '' } });

  test('the thread says so, and the operator API is off', async ({ roadstead }) => {
    const ada = await roadstead.admin();
    expect((await ada.get('/support/messages')).deskConfigured).toBe(false);
    expect((await ada.attempt('POST', '/support/messages', { text: 'Hello' })).status).toBe(409);
    expect((await roadstead.visitor.attempt('GET', '/operator/support/threads')).status).toBe(404);
  });
});
