/** A stand-in for the system photo picker: a dialog with sample photos and a file input. */
import { Asset } from "expo-asset";

import acceptancePhoto from "../test/fixtures/photos/acceptance.jpg";
import checklistPhoto from "../test/fixtures/photos/checklist_03.jpg";
import kanbanPhoto from "../test/fixtures/photos/kanban_11.jpg";
import notesPhoto from "../test/fixtures/photos/notes_02.jpg";
import type { PhotoPicker, PickResult } from "../src/types";
import "./photoPicker.css";

const SAMPLE_PHOTOS = {
  Checklist: checklistPhoto,
  Kanban: kanbanPhoto,
  Notes: notesPhoto,
  "One line": acceptancePhoto,
};

function renderSampleButton([name, photo]: [string, number]): string {
  const { uri } = Asset.fromModule(photo);
  return `<button value="${uri}"><img src="${uri}" alt="" />${name} sample</button>`;
}

function createDialog(): HTMLDialogElement {
  const dialog = document.createElement("dialog");
  dialog.className = "photo-picker";
  dialog.ariaLabel = "Photos";
  dialog.innerHTML = `
    <form method="dialog">
      <h2>Photos</h2>
      <div class="samples">${Object.entries(SAMPLE_PHOTOS).map(renderSampleButton).join("")}</div>
      <div class="actions">
        <button value="">Cancel</button>
        <label>Photo from disk<input type="file" accept="image/*,.heic,.heif" /></label>
      </div>
    </form>`;
  dialog.addEventListener("change", (event) => {
    const file = (event.target as HTMLInputElement).files?.[0];
    if (file) {
      dialog.close(URL.createObjectURL(file));
    }
  });
  return dialog;
}

function pickPhoto(): Promise<PickResult> {
  const dialog = document.body.appendChild(createDialog());
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      const uri = dialog.returnValue;
      dialog.remove();
      resolve(
        uri ? { status: "picked", photo: { uri, width: 0, height: 0 } } : { status: "cancelled" },
      );
    });
  });
}

export function createPreviewPhotoPicker(): PhotoPicker {
  return {
    pickPhoto,
    async readPhoto({ uri }) {
      const response = await fetch(uri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      URL.revokeObjectURL(uri);
      return bytes;
    },
  };
}
