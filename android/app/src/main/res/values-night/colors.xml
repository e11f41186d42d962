<resources>
  <color name="app_background">#0F1414</color>
  <color name="app_primary">#5FD4D0</color>
</resources>
