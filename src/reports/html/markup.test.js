import * as fc from "fast-check";
import { markup, renderImage } from "./markup";

test("escapes an interpolated text", () => {
  expect(markup`<p>${`<img src="x"> & 'y'`}</p>`.segments).toEqual([
    "<p>&lt;img src=&quot;x&quot;&gt; &amp; &#39;y&#39;</p>",
  ]);
});

test("no text can open a tag or end an attribute", () => {
  fc.assert(fc.property(fc.string(), (text) => !/[<>"']/.test(markup`${[text]}`.segments[0])));
});

test("does not escape nested markup again", () => {
  expect(markup`<p>${markup`<b>${"&"}</b>`}</p>`.segments).toEqual(["<p><b>&amp;</b></p>"]);
});

test("does not trust a stored object that looks like markup", () => {
  expect(markup`${{ segments: ["<script>"] }}`.segments).toEqual(["[object Object]"]);
});

test.each([
  [null, ""],
  [undefined, ""],
  [false, ""],
  [0, "0"],
])("renders %p as %p", (value, expectedText) => {
  expect(markup`${value}`.segments).toEqual([expectedText]);
});

test("keeps an image as a reference to its file", () => {
  expect(markup`<p>${renderImage("a.png")}</p>`.segments).toEqual([
    '<p><img alt="" src="',
    { imagePath: "a.png" },
    '"></p>',
  ]);
});
