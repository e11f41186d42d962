<resources>
  <color name="app_background">#F5F7F7</color>
  <color name="app_primary">#0B6E6E</color>
  <color name="icon_background">#0B6E6E</color>
</resources>
