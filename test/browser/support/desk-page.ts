import { expect } from "@playwright/test";
import { DESK_URL } from "@/dev/emulator/addresses";

export async function openDesk(browser) {
  const page = await browser.newPage({ viewport: { width: 1200, height: 900 } });
  await page.goto(DESK_URL);

  const openSection = (name) => page.getByRole("button", { name, exact: true }).click();

  async function submitForm(scope, name, valuesByLabel = {}) {
    const form = scope.getByRole("form", { name, exact: true });
    for (const [label, value] of Object.entries(valuesByLabel))
      await form.getByLabel(label).fill(value);
    await form.getByRole("button").click();
  }

  return {
    page,
    openSection,
    submitForm,
    async decideDocument(title, decision, valuesByLabel) {
      await openSection("Review queue");
      const item = page.getByRole("article", { name: title });
      // Other tests leave documents in the queue, which can push this one to a later page.
      await expect(async () => {
        const pageButton = page.getByRole("button", { name: /^(First|Next) page$/ }).last();
        if (!(await item.isVisible()) && (await pageButton.isVisible())) await pageButton.click();
        await expect(item).toBeVisible({ timeout: 3000 });
      }).toPass();
      await submitForm(item, decision, valuesByLabel);
      await expect(item).toBeHidden();
    },
    async backdateDocument(plate, title) {
      await openSection("Find papers");
      await submitForm(page, "Find", { "Plate or mobile number": plate });
      await submitForm(page.getByRole("article", { name: title }), "Backdate");
    },
  };
}
