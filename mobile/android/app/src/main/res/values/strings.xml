<resources>
    <string name="app_name">Nabura</string>
</resources>
