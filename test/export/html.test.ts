import { html } from '@/export/html';

test('escapes interpolated text', () => {
  expect(html`<b>${`<i> & "a" 'b'`}</b>`.markup).toBe(
    '<b>&lt;i&gt; &amp; &quot;a&quot; &#39;b&#39;</b>',
  );
});

test('escapes nested templates and arrays exactly once', () => {
  expect(html`<b>${['&', [html`<i>${'&'}</i>`]]}</b>`.markup).toBe('<b>&amp;<i>&amp;</i></b>');
});

test('omits null and false, and keeps zero', () => {
  expect(html`<b>${null}${false}${0}</b>`.markup).toBe('<b>0</b>');
});
