import '../matchers';

const reaches = (state) => (locator) =>
  locator.waitFor({ state }).then(
    () => ({ pass: true, message: () => `${locator} is ${state}` }),
    async () => {
      const shown = await locator.page().locator('body').innerText();

      return { pass: false, message: () => `${locator} is not ${state}. The page says:\n${shown}` };
    }
  );

expect.extend({ toAppear: reaches('visible'), toDisappear: reaches('hidden') });
