import { pressButton } from './actions';
import { buildDraw, buildSite } from './builders';
import { renderApp } from './renderApp';

/** Renders the app with one Maple St draw per entry of `drawOptions`, and opens that report. */
export async function openSiteReport(drawOptions) {
  const site = buildSite('Maple St');
  const draws = drawOptions.map((options) => buildDraw({ siteId: site.id, ...options }));
  const services = await renderApp({ sites: [site], draws });
  await pressButton('Sites');
  await pressButton(/^Maple St, /);
  return services;
}
