const shown = locator => locator.filter({ visible: true }).first();

/** The preview's controls, by role and label. */
export function drive(page) {
  const tap = (name, role = 'button') => shown(page.getByRole(role, { name })).click();
  const type = (label, text) => shown(page.getByLabel(label, { exact: true })).fill(text);
  return {
    tap,
    type,
    openTab: name => tap(name, 'tab'),
    text: words => shown(page.getByText(words)),
    async pick(label, option) {
      await tap(label, 'combobox');
      await type('Search the list', option);
      await tap(option, 'radio');
    },
    async pickPicture(button) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
      await chooser.setFiles('src/assets/icons/icon.png');
    },
  };
}
