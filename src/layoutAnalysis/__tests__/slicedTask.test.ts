import { runInSlices } from "../slicedTask";

it("lets a waiting timer run between two slices", async () => {
  const events = [];
  function* runTask() {
    setTimeout(() => events.push("timer"), 0);
    yield;
    events.push("second slice");
  }

  await runInSlices(runTask());

  expect(events).toEqual(["timer", "second slice"]);
});
