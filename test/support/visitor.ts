import { randomUUID } from 'node:crypto';

/** Someone at a browser page, in the app or in the panel. */
export class Visitor {
  constructor(
    public page,
    public site,
  ) {}

  async openApp(settings = {}) {
    const all = {
      apiUrl: this.site.apiUrl,
      controls: false,
      skewMs: this.site.aheadMs,
      ...settings,
    };
    await this.page.addInitScript((given) => (globalThis.drywakeSettings = given), all);
    await this.page.goto(this.site.appUrl);
    await this.heading('Train').waitFor();
    return this;
  }

  async openPanel(email) {
    await this.page.goto(this.site.apiUrl);
    await this.enterCode(email);
    await this.heading('Logbook').waitFor();
    return this;
  }

  // Screens under the current one stay mounted, so each of these takes the last that is in view.
  role = (role, name) => this.page.getByRole(role, { name, exact: true }).last();
  button = (name) => this.role('button', name);
  heading = (name) => this.role('heading', name);
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  all = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  tile = (metric) => this.all(`value-${metric}`);
  stat = (label) => this.all('session-totals').getByTestId(`stat-${label}`);

  tap = (name) => this.button(name).click();
  choose = (name) => this.role('radio', name).click();
  tab = (name) => this.role('tab', name).click();
  fill = (label, text) => this.role('textbox', label).fill(text);
  answer = (name) => this.role('dialog').getByRole('button', { name, exact: true }).click();

  /** Runs in the page, and is given the simulation. */
  simulate = (change, argument) =>
    this.page.evaluate(`(${change})(globalThis.drywake, ${JSON.stringify(argument)})`);
  skip = (ms) => this.simulate(({ clock }, by) => clock.skip(by), ms);
  paddle = () => this.simulate(({ boathouse }) => boathouse.reference.athlete.start());
  rest = () => this.simulate(({ boathouse }) => boathouse.reference.athlete.stop());

  async pair(...names) {
    await this.tap(/Ergometer/);
    for (const name of names) {
      await this.tap(new RegExp(name));
      await this.button(new RegExp(`${name}.*Connected`)).waitFor();
    }
    await this.tap('Done');
  }

  /** Pairs the reference kayak and leaves it standing, on a clock that only `skip` moves. */
  async sitDown(effort = {}, ...others) {
    await this.pair('Reference kayak', ...others);
    await this.rest();
    await this.simulate(({ clock, boathouse: { reference } }, wanted) => {
      clock.hold(true);
      Object.assign(reference.athlete, {
        waver: 0,
        effort: { speedMps: 3, rateSpm: 120, ...wanted },
      });
    }, effort);
  }

  async start() {
    await this.tap('Start');
    await this.all('phase').waitFor();
    await this.paddle();
  }

  async finish() {
    await this.rest();
    await this.tap('Finish');
    await this.answer('Finish');
    await this.heading('Summary').waitFor();
  }

  async record(ms) {
    await this.start();
    await this.skip(ms);
    await this.finish();
    await this.tap('Save');
    await this.heading('Train').waitFor();
  }

  async signIn(email) {
    await this.tab('Profile');
    await this.tap('Sign in');
    await this.enterCode(email);
    await this.text('Sign out').waitFor();
  }

  async enterCode(email = `${randomUUID()}@drywake.test`) {
    await this.fill('E-mail address', ` ${email.toUpperCase()}`);
    await this.tap('Send code');
    await this.role('textbox', 'Code').waitFor();
    await this.fill('Code', this.site.codeFor(email));
    await this.tap('Sign in');
  }

  addWorkout = (name, ...items) =>
    this.simulate(({ app }, content) => app.workouts.save(null, content), { name, items });
}
