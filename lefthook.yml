pre-commit:
  commands:
    biome:
      glob: "*.{js,ts,tsx,json,css,md}"
      run: npx biome check --write --no-errors-on-unmatched {staged_files}
      stage_fixed: true

pre-push:
  commands:
    typecheck:
      run: npm run typecheck
