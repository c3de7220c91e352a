import { expect, test } from '../../support/server';

test('faulty requests get a short JSON refusal, under security headers', async ({ roadstead }) => {
  const post = body =>
    fetch(`${roadstead.address}/auth/start`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
  const broken = await post('{"email":');
  expect(await broken.json()).toEqual({
    error: { code: 'invalid', message: 'The request is not valid JSON' },
  });
  expect(broken.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(
    (await (await post(JSON.stringify({ email: 'x'.repeat(2e6) }))).json()).error.message,
  ).toContain('1 MB');
  expect((await roadstead.visitor.attempt('GET', '/nowhere')).body.error.code).toBe('not_found');
  expect((await roadstead.visitor.attempt('GET', '/lists/%E0%A4%A')).status).toBe(400);
  expect((await fetch(roadstead.address, { redirect: 'manual' })).headers.get('location')).toBe(
    '/app/',
  );
});

test('the OpenAPI description and the metrics cover the routes', async ({ roadstead }) => {
  const { paths } = await (await roadstead.person('Kim')).get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    roadstead.server.routes.length - 1,
  );
  expect(
    paths['/lists'].post.requestBody.content['application/json'].schema.required.sort(),
  ).toEqual(['colour', 'name', 'type']);
  expect(await roadstead.operator.get('/operator/metrics')).toContain(
    'roadstead_http_seconds_count{route="GET /openapi.json",status="200"} 1',
  );
});

test('the mail test command reports both outcomes', async ({ roadstead }) => {
  expect((await roadstead.command('test-mail', 'ops@example.test')).failed).toBe(false);
  expect(roadstead.mail.mailsTo('ops@example.test')).toHaveLength(1);
  roadstead.mail.setRefusing(true);
  expect(await roadstead.command('test-mail', 'ops@example.test')).toEqual({
    failed: true,
    output: expect.stringContaining('Check SMTP_URL'),
  });
});

test.describe('with a low rate limit', () => {
  test.use({ settings: { RATE_LIMIT_PER_MINUTE: '10' } });

  test('one busy user is slowed, and nobody else', async ({ roadstead }) => {
    const [busy, calm] = [await roadstead.person('Busy'), await roadstead.person('Calm')];
    await Promise.all(Array.from({ length: 10 }, () => busy.attempt('GET', '/me')));
    expect((await busy.attempt('GET', '/me')).status).toBe(429);
    expect((await calm.attempt('GET', '/me')).status).toBe(200);
  });
});
