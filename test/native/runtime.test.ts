import { readLayout } from "../../src/domain/layout/read-layout";

// On a phone TextDecoder is Expo's own, not the engine's.
test("a layout with a BOM reads, and one in another encoding is refused", () => {
  const text = '{"buttons":[{"id":"a","ch":0,"type":"toggle","label":"Café 🔦"}]}';
  expect(readLayout(Uint8Array.from(Buffer.from(`\ufeff${text}`))).content.buttons).toMatchObject([
    { label: "Café 🔦" },
  ]);
  expect(readLayout(Uint8Array.from(Buffer.from(text, "latin1"))).problem).toEqual({
    kind: "not-utf8",
  });
});
