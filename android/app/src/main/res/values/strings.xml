<resources>
    <string name="app_name">Roadstead</string>
</resources>
