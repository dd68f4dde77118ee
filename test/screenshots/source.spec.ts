import { getButton } from "../e2e/support/app";
import {
  openCapturedBoard,
  openSource,
  storeCapturedBoard,
  updateStoredCapture,
} from "../e2e/support/capturedBoard";
import { expect, test } from "../e2e/support/test";
import { recordState } from "./recordState";

const LINES = [
  "- Translate the FAQ @张敏 4/5",
  "[x] 编写 PRD 初稿 @刘洋",
  "[x] 修改 App 图标",
  "上线会员积分 @Tom 4/5",
  "- 开通 Zoom 会议 @Wei",
  "整理华南地区学校和医院客户对新版界面的全部反馈意见并发送给设计团队 3/23",
];

test.beforeEach(({ page }) => storeCapturedBoard(page, LINES, { "@Tom": 0.72, "3/23": 0.41 }));

test("source of a recognized and a typed item", async ({ page }) => {
  await openCapturedBoard(page);
  await openSource(page, "上线会员积分");
  await expect(page.getByTestId("source-highlight")).toHaveCount(3);
  await recordState(page, "source-zoomed");

  await getButton(page, "Show whole photo").tap();
  await recordState(page, "source-whole-photo");

  await openSource(page, "Typed item");
  await recordState(page, "source-typed");
});

test("source with a deleted image", async ({ page }) => {
  await updateStoredCapture(page, { originalPath: null, correctedPath: null, thumbnailPath: null });
  await openCapturedBoard(page);
  await openSource(page, "整理华南");
  await expect(page.getByText("Image deleted")).toBeVisible();
  await recordState(page, "source-image-deleted");
});

test("source with an unfinished recognition", async ({ page }) => {
  await updateStoredCapture(page, { ocrStatus: "pending" });
  await openCapturedBoard(page);
  await openSource(page, "上线会员积分");
  await expect(page.getByText("Photo not read yet")).toBeVisible();
  await recordState(page, "source-unrecognized");
});
