import { readFileSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";
import { type Bundle, NATIVE_PLATFORMS, type NativePlatform } from "./types";

interface ExportMetadata {
  fileMetadata: Record<NativePlatform, { bundle: string; assets: { path: string }[] }>;
}

type AssetMap = Record<string, { files: string[]; fileHashes: string[] }>;

function readJson<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), "utf8")) as Content;
}

/** Exported assets are named by their hash; the asset map gives the file that each came from. */
function getAssetFilesByHash(outputDirectory: string): Map<string, string> {
  const assets = Object.values(readJson<AssetMap>(outputDirectory, "assetmap.json"));
  return new Map(
    assets.flatMap(({ files, fileHashes }) =>
      fileHashes.map((hash, index) => [hash, files[index]]),
    ),
  );
}

function readBundle(
  projectRoot: string,
  outputDirectory: string,
  platform: NativePlatform,
): Bundle {
  const { fileMetadata } = readJson<ExportMetadata>(outputDirectory, "metadata.json");
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(outputDirectory, `${bundle}.map`);
  const assetFilesByHash = getAssetFilesByHash(outputDirectory);

  return {
    platform,
    sourcePaths: sources.map((source) => source.replace(projectRoot, "").replace(/^\//, "")),
    assetPaths: assets.map((asset) =>
      path.relative(projectRoot, assetFilesByHash.get(path.basename(asset.path)) ?? asset.path),
    ),
  };
}

/** Exports the release bundles of both platforms into `outputDirectory`. */
export function exportBundles(projectRoot: string, outputDirectory: string): Bundle[] {
  // Compiling to bytecode proves that Hermes parses the bundle. Its compiler has no Linux Arm build.
  const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
  runExpo(
    "cli",
    [
      "export",
      ...NATIVE_PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...["--output-dir", outputDirectory, "--source-maps", "--dump-assetmap"],
      ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
    ],
    projectRoot,
  );
  return NATIVE_PLATFORMS.map((platform) => readBundle(projectRoot, outputDirectory, platform));
}
