import { CHOICE_LABELS, WORDING } from '@opinion-spectrum/contract';
import { By, Origin, type WebDriver, type WebElement } from 'selenium-webdriver';

import { PASSWORD } from '../../api/test/support/client';
import { expect } from '../support/fixtures';
import { crowdReacts } from '../support/reactions';
import { hasWebKit, test } from '../support/webkit';

test.skip(!hasWebKit && !process.env.CI, 'Needs the Debian packages webkit2gtk-driver and xvfb.');

async function drag(webkit: WebDriver, from: WebElement, distance: number) {
  const steps = 8;
  const pointer = webkit.actions({ async: true }).move({ origin: from }).press();
  for (let step = 0; step < steps; step += 1) {
    pointer.move({ origin: Origin.POINTER, x: distance / steps, duration: 20 });
  }
  await pointer.release().perform();
}

test("in Safari's engine a guest opens a topic, swipes, signs up and reacts", async ({
  newsroom,
  webkit,
}) => {
  const topic = await newsroom.publish();
  await crowdReacts(newsroom, topic, Array(4).fill([null, 'strong_support']));
  const find = (condition: string) =>
    webkit.findElement(
      By.xpath(`//*[@id="root"]//*[${condition}][not(ancestor::*[@aria-hidden="true"])]`),
    );
  const labelled = (label: string) => find(`starts-with(@aria-label, "${label}")`);

  await webkit.get(newsroom.url);
  await labelled(WORDING.spectrum).click();

  const position = () => find('@role="slider"').getAttribute('aria-valuenow');
  await expect.poll(position).toBe('1');
  await drag(webkit, await find('text()="Headline 1"'), 160);
  await expect.poll(position).toBe('2');

  await labelled(CHOICE_LABELS.disagree).click();
  await labelled('Create an account').click();
  await labelled('Email').sendKeys('reader@example.org');
  await labelled('Password').sendKeys(PASSWORD);
  await labelled('Create account').click();

  const breakdown = () => labelled('Your reaction').getText();
  await expect.poll(breakdown).toMatch(/Strongly support\s+80%.*Disagree\s+20%/s);
  expect(await position()).toBe('2');
});
